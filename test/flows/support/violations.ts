import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export const violationsOn = async (page: Page) =>
  (await new AxeBuilder({ page }).disableRules('region').analyze()).violations;
