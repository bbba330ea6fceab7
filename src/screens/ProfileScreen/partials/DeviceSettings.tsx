import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../../components/molecules/ListCard';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {OptionField} from '../../../components/organisms/OptionField';
import {useLanguage} from '../../../hooks/useLanguage';
import {usePreferences} from '../../../hooks/usePreferences';

export function DeviceSettings(): ReactElement {
  const {t} = useTranslation('profile');
  const {theme, setTheme, setLanguage} = usePreferences();

  return (
    <>
      <SectionHeader title={t('device')} />
      <ListCard>
        <OptionField
          icon="translate"
          label={t('language.label')}
          value={useLanguage()}
          onChange={setLanguage}
          options={[
            {value: 'en', label: t('language.en')},
            {value: 'fil', label: t('language.fil')},
          ]}
        />
        <OptionField
          icon="theme-light-dark"
          label={t('theme.label')}
          value={theme}
          onChange={setTheme}
          options={[
            {value: 'system', label: t('followSystem'), icon: 'cellphone'},
            {
              value: 'light',
              label: t('theme.light'),
              icon: 'white-balance-sunny',
            },
            {value: 'dark', label: t('theme.dark'), icon: 'weather-night'},
          ]}
        />
      </ListCard>
    </>
  );
}
