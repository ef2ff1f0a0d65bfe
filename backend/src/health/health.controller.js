import { Controller, Dependencies, Get } from '@nestjs/common';
import { Allow, ANYONE } from '../auth/access';
import { Database } from '../database/database';
import { Operation } from '../http/operation';

@Controller()
@Dependencies(Database)
export class HealthController {
  constructor(database) {
    this.database = database;
  }

  @Get('health')
  @Allow(ANYONE)
  @Operation('Check that the process is running', { status: 204 })
  checkHealth() {}

  @Get('ready')
  @Allow(ANYONE)
  @Operation('Check that the database answers', { status: 204 })
  async checkReadiness() {
    await this.database.queryRows('SELECT 1');
  }
}
