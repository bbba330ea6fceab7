import {screen} from '@testing-library/react-native';

import {buildCategory} from '../../../test/builders';
import {renderApp, type RenderedApp} from '../../../test/renderApp';
import {addSpace} from '../../../test/server/database';
import {refuse} from '../../../test/server/endpoint';
import {listRequests, mockEndpoint} from '../../../test/server/server';
import type {Role} from '../../api/generated';

async function openCategories(role: Role = 'manage'): Promise<RenderedApp> {
  const stock = buildCategory({name: 'Stock'});
  const space = addSpace({role, categories: [stock]});
  mockEndpoint('createCategory', ({createCategoryRequest}) => {
    const category = buildCategory(createCategoryRequest);
    space.categories.push(category);
    return category;
  });
  mockEndpoint('updateCategory', ({updateCategoryRequest}) =>
    Object.assign(stock, updateCategoryRequest),
  );
  const app = await renderApp({space, route: {name: 'Categories'}});
  await screen.findByText('Stock');
  return app;
}

test('a new category gets the open kind and the chosen icon', async () => {
  const {user} = await openCategories();

  await user.press(screen.getByRole('tab', {name: 'Sales'}));
  await user.press(screen.getByRole('button', {name: 'Add category'}));
  await user.paste(screen.getByLabelText('Category name'), 'Catering');
  await user.press(screen.getByRole('radio', {name: 'Party'}));
  await user.press(screen.getByRole('button', {name: 'Save category'}));

  expect(await screen.findByText('Catering')).toBeOnTheScreen();
  expect(listRequests('createCategory')[0].createCategoryRequest).toMatchObject(
    {
      kind: 'sale',
      icon: 'party-popper',
    },
  );
});

test('a name that the server refuses is marked at the field', async () => {
  const {user} = await openCategories();
  mockEndpoint('createCategory', () => refuse(422, {code: 'name_taken'}));

  await user.press(screen.getByRole('button', {name: 'Add category'}));
  await user.paste(screen.getByLabelText('Category name'), 'stock');
  await user.press(screen.getByRole('button', {name: 'Save category'}));

  expect(await screen.findByRole('alert')).toHaveTextContent(/name/);
});

test('an archived category moves under Archived', async () => {
  const {user} = await openCategories();

  await user.press(screen.getByText('Stock'));
  await user.press(screen.getByText('Archive category'));
  await user.press(await screen.findByRole('button', {name: 'Archive'}));

  expect(await screen.findByText('Archived (1)')).toBeOnTheScreen();
});

test('a member who is not a manager cannot add a category', async () => {
  await openCategories('add');

  expect(screen.queryByRole('button', {name: 'Add category'})).toBeNull();
});
