import { Module } from '@nestjs/common';
import { SupportController } from './support.controller.ts';

@Module({ controllers: [SupportController] })
export class SupportModule {}
