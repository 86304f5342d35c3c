import { Controller, Get, Post, Req, Res } from '@nestjs/common';
import { ApiConsumes } from '@nestjs/swagger';
import { IMAGE_TYPES, LIMITS } from '@yvo/contract';
import { raw, type Request, type Response } from 'express';
import { promisify } from 'node:util';
import { Access, Caller, type Staff } from '../../common/access';
import { IdParam } from '../../common/dto';
import { ImagesService } from './images.service';

// Run in the handler, so that nobody who is not staff gets a megabyte read.
const readBody = promisify(
  raw({ type: () => true, limit: LIMITS.imageBytes, inflate: false }),
);

@Controller()
export class ImagesController {
  constructor(private readonly images: ImagesService) {}

  // Public, because an image tag cannot send a token.
  @Get('images/:id')
  @Access('public')
  async read(@IdParam() id: string, @Res() response: Response): Promise<void> {
    const { type, data } = await this.images.readApproved(id);
    response
      .set('Cache-Control', 'public, max-age=31536000, immutable')
      .type(type)
      .send(data);
  }

  @Post('partner/images')
  @Access('partner')
  @ApiConsumes(...IMAGE_TYPES)
  async upload(
    @Caller() { partnerId }: Staff,
    @Req() request: Request,
    @Res({ passthrough: true }) response: Response,
  ) {
    await readBody(request, response);
    const data = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
    return { url: await this.images.upload(partnerId, data) };
  }

  @Get('partner/images/:id')
  @Access('partner')
  async previewOwn(@Caller() { partnerId }: Staff, @IdParam() id: string) {
    return { dataUri: await this.images.preview(id, partnerId) };
  }

  @Get('moderation/images/:id')
  @Access('moderator')
  async preview(@IdParam() id: string) {
    return { dataUri: await this.images.preview(id) };
  }
}
