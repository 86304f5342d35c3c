import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { Access, Caller, type Account } from '../../common/access';
import { JsonText } from '../../common/json-text';
import { PullDto } from './dto/pull.dto';
import { PullService } from './pull.service';

@Controller('pull')
export class PullController {
  constructor(private readonly pull: PullService) {}

  @Post()
  @Access('account')
  @HttpCode(200)
  @JsonText()
  compare(@Caller() account: Account, @Body() body: PullDto): Promise<string> {
    return this.pull.compare(account, body);
  }
}
