import type { PickedFile } from '../services';

type FieldValue = string | PickedFile | PickedFile[] | null | undefined;

/** The generated types describe a file as a string. */
type MultipartBody<Fields> = {
  [Name in keyof Fields]: Fields[Name] extends PickedFile[]
    ? string[]
    : NonNullable<Fields[Name]> extends PickedFile
      ? string
      : Fields[Name];
};

/** Returns the request options that send `fields` as multipart/form-data. */
export function buildMultipartBody<Fields extends Record<string, FieldValue>>(
  fields: Fields
) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    for (const item of [value ?? []].flat()) {
      formData.append(
        name,
        typeof item === 'string' ? item : item.formDataPart
      );
    }
  }
  return {
    body: fields as MultipartBody<Fields>,
    bodySerializer: () => formData,
  };
}
