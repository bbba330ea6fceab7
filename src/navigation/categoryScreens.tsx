import type {Category} from '../api/generated';
import {CategoriesScreen} from '../screens/CategoriesScreen/CategoriesScreen';
import {CategoryEditorScreen} from '../screens/CategoryEditorScreen/CategoryEditorScreen';
import {formScreenOptions, RootStack} from './rootStack';

export type CategoryParamList = {
  Categories: undefined;
  /** Edits `category`, or adds a category of `kind` without it. */
  CategoryEditor: {kind: Category['kind']; category?: Category};
};

export const categoryScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Categories" component={CategoriesScreen} />
    <RootStack.Screen
      name="CategoryEditor"
      component={CategoryEditorScreen}
      options={formScreenOptions}
    />
  </RootStack.Group>
);
