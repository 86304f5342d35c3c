import { prepareZXingModule } from 'barcode-detector';

const READER: string = require('zxing-wasm/reader/zxing_reader.wasm');
const overrides = { locateFile: () => READER };

/** expo-camera decodes through this same package, which would otherwise fetch its reader from a CDN. */
export function prepareQrDecoder(): void {
  prepareZXingModule({ overrides });
}
