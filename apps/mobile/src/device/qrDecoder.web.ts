const READER: string = require('zxing-wasm/reader/zxing_reader.wasm');
const overrides = { locateFile: () => READER };

/** expo-camera loads this same package once it has a picture, and it would otherwise fetch its reader from a CDN. */
export async function prepareQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}
