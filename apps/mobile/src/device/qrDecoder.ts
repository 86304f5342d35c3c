/** iOS and Android read QR codes themselves. */
export async function prepareQrDecoder(): Promise<void> {}
