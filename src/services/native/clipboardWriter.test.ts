import { clipboardModule } from '../../../dev/testing/native/modules/clipboard';
import { clipboardWriter } from './clipboardWriter';

test('a secret is written only as an expiring, sensitive clip', () => {
  clipboardWriter.copySecret('907', 60);

  expect(clipboardModule.setSensitiveString).toHaveBeenCalledWith('907', 60);
  expect(clipboardModule.setString).not.toHaveBeenCalled();
});

test('other text is written as an ordinary clip', () => {
  clipboardWriter.copyText('FLY20');

  expect(clipboardModule.setString).toHaveBeenCalledWith('FLY20');
});
