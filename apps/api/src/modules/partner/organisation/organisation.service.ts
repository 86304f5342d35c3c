import { Injectable } from '@nestjs/common';
import type { OwnOrganisation, PartnerContent } from '@yvo/contract';
import { Database } from '../../../database/database';
import { ImagesService } from '../../images/images.service';
import { SubmissionsService } from '../../vetting/submissions.service';
import { ownedBy, type Actor } from '../actor';
import { given } from '../given';
import { OrganisationRecords } from './organisation-records';

@Injectable()
export class OrganisationService {
  constructor(
    private readonly db: Database,
    private readonly records: OrganisationRecords,
    private readonly submissions: SubmissionsService,
    private readonly images: ImagesService,
  ) {}

  read({ partnerId }: Actor): Promise<OwnOrganisation> {
    return this.records.read(this.db, partnerId);
  }

  edit(staff: Actor, input: Partial<PartnerContent>): Promise<OwnOrganisation> {
    const { partnerId } = staff;
    return this.db.transaction(async (tx) => {
      const partner = ownedBy(
        staff,
        'partner',
        await this.records.lock(tx, partnerId),
      );
      await this.images.requireOwn(tx, partnerId, 'logoUrl', input.logoUrl);
      await this.submissions.edit(tx, this.records, partner, (latest) => ({
        ...latest,
        ...given(input),
      }));
      return this.records.read(tx, partnerId);
    });
  }
}
