import { expect, test, VIEWPORTS } from '../support/e2e-fixtures';
import { updateStoredDocument } from '../support/test-organisation';

test('a demoted admin loses Manage at once', async ({ organisation, openPhone }) => {
  const page = await openPhone({ user: organisation.admin, path: '/manage', viewport: VIEWPORTS.desktop });
  await expect(page.getByRole('tab', { name: 'Manage' })).toHaveAttribute('aria-selected', 'true');

  await updateStoredDocument('staffUsers', organisation.admin.id, { role: 'operator' });

  await expect(page.getByRole('tab', { name: 'Manage' })).toBeHidden();
  await expect(page).toHaveURL(/\/queue$/);
});

test('a reload keeps the route', async ({ organisation, openPhone }) => {
  const page = await openPhone({ user: organisation.operator });
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page).toHaveURL(/\/history$/);

  await page.reload();

  await expect(page.getByRole('tab', { name: 'History' })).toHaveAttribute('aria-selected', 'true');
});
