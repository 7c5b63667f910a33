import { stubNativeModule } from '../stubs';

/** Android's dialog. On iOS the picker is a view. */
export const datePickerModule = stubNativeModule('RNCDatePicker', () => ({
  open: async (_options: object): Promise<object> => ({
    action: 'dismissedAction',
  }),
}));

// The library also looks these up at import.
for (const name of [
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  stubNativeModule(name, () => ({}));
}
