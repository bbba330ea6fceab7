import type {DemoContext} from './DemoContext';

export async function loadSpendingLimits({
  users,
  eatery,
  personal,
}: DemoContext): Promise<void> {
  const limits = [
    {space: eatery, category: 'Stock', limitCentavos: 5_000_000},
    {space: eatery, category: 'Utilities', limitCentavos: 500_000},
    {space: eatery, category: 'Transport', limitCentavos: 300_000},
    {space: personal, category: 'Transport', limitCentavos: 200_000},
  ];
  for (const {space, category, limitCentavos} of limits) {
    await users.tess.api.setSpendingLimit({
      spaceId: space.id,
      categoryId: space.categoryIds[category],
      setSpendingLimitRequest: {limitCentavos},
    });
  }
}
