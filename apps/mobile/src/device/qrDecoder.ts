/** iOS and Android read QR codes themselves. */
export function prepareQrDecoder(): void {}
