// Imported through here so that a browser can fetch each when it is first shown.
export { FlashList } from '@shopify/flash-list';
export { SheetPanel } from './SheetPanel';
