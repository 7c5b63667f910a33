import type {
  FileExporter,
  FilePickResult,
  FilePicker,
} from '../../src/services';

function openFileDialog(accept: string): Promise<FilePickResult> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => {
      const file = input.files![0]!;
      resolve({
        status: 'picked',
        file: {
          uri: URL.createObjectURL(file),
          name: file.name,
          byteCount: file.size,
          formDataPart: file,
        },
      });
    };
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  takePhoto: () => openFileDialog('image/*'),
  pickPhoto: () => openFileDialog('image/*'),
  pickDocument: () => openFileDialog('image/*,application/pdf'),
};

export const browserFileExporter: FileExporter = {
  async exportFile({ fileName, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(content);
    link.download = fileName;
    link.click();
  },
};
