import { cipherContract } from '../../../test/cipherContract';
import { freshDevice, padDecryptedData } from '../../../test/device';

beforeEach(freshDevice);

describe('the cipher contract', () => {
  it.each(Object.entries(cipherContract))('%s', (_, check) => check());
});

describe('the cipher contract, on a phone that pads decrypted data', () => {
  beforeEach(padDecryptedData);

  it.each(Object.entries(cipherContract))('%s', (_, check) => check());
});
