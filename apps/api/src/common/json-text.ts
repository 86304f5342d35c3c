import { Header } from '@nestjs/common';

/** Marks a route whose handler gives JSON that is already written out. */
export const JsonText = () => Header('Content-Type', 'application/json');
