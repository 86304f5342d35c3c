import { Controller, Get, Query } from '@nestjs/common';
import type { Page, Place } from '@yvo/contract';
import { numberField } from '@yvo/rules';
import { Access } from '../../common/access';
import { readCursor, toPage } from '../../common/paging';
import { Gazetteer } from '../../towns/gazetteer';
import { PlacesDto } from './dto/places.dto';

const offsetField = numberField({ min: 0, max: 1_000_000, whole: true });

@Controller('places')
export class PlacesController {
  @Get()
  @Access('account')
  async search(@Query() { q, cursor, limit }: PlacesDto): Promise<Page<Place>> {
    const [offset] = readCursor(cursor, offsetField) ?? [0];
    const places = (await Gazetteer.load()).search(q, offset + limit + 1);
    return toPage(places.slice(offset), limit, () => [offset + limit]);
  }
}
