import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';
import {z} from 'zod';

import {getErrorMessage, getProblem} from '../../api/errors';
import {
  useCreateCategoryMutation,
  useUpdateCategoryMutation,
} from '../../api/generated';
import {saveLastWriteWins} from '../../api/lastWriteWins';
import {useConfirm} from '../../hooks/useConfirm';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useDiscardPrompt} from '../../hooks/useDiscardPrompt';
import type {CategoryParamList} from '../../navigation/categoryScreens';
import {nameSchema} from '../../utils/schemas';
import {DEFAULT_CATEGORY_ICON} from './categoryIcons';

const categorySchema = z.object({name: nameSchema, icon: z.string()});
type CategoryFormValues = z.infer<typeof categorySchema>;

export interface CategoryEditorModel {
  form: UseFormReturn<CategoryFormValues>;
  saveCategory: () => void;
  archiveCategory: () => void;
  restoreCategory: () => void;
}

export function useCategoryEditorScreen({
  kind,
  category,
}: CategoryParamList['CategoryEditor']): CategoryEditorModel {
  const {t} = useTranslation('categories');
  const {spaceId} = useCurrentSpace();
  const confirm = useConfirm();
  const [createCategory] = useCreateCategoryMutation();
  const [updateCategory] = useUpdateCategoryMutation();
  const [id] = useState(() => category?.id ?? createUuid());
  const form = useForm({
    resolver: zodResolver(categorySchema),
    defaultValues: {
      name: category?.name ?? '',
      icon: category?.icon ?? DEFAULT_CATEGORY_ICON,
    },
  });
  const {closeScreen} = useDiscardPrompt(form.formState.isDirty);

  function sendCategory(
    values: CategoryFormValues,
    isArchived: boolean,
  ): Promise<unknown> {
    if (!category) {
      const createCategoryRequest = {...values, id, kind};
      return createCategory({spaceId, createCategoryRequest}).unwrap();
    }
    return saveLastWriteWins(category.version, version =>
      updateCategory({
        spaceId,
        categoryId: id,
        updateCategoryRequest: {...values, version, isArchived},
      }).unwrap(),
    );
  }

  function submitForm(isArchived: boolean): Promise<void> {
    return form.handleSubmit(async values => {
      try {
        await sendCategory(values, isArchived);
        closeScreen();
      } catch (error) {
        const field = getProblem(error, 'name_taken') ? 'name' : 'root';
        form.setError(field, {message: getErrorMessage(error)});
      }
    })();
  }

  async function archiveCategory(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('archiveTitle', {name: category?.name}),
      message: t('archiveMessage'),
      confirmLabel: t('archiveConfirm'),
    });
    if (isConfirmed) {
      await submitForm(true);
    }
  }

  return {
    form,
    saveCategory: () => submitForm(category?.isArchived ?? false),
    archiveCategory,
    restoreCategory: () => submitForm(false),
  };
}
