import { useTranslation } from 'react-i18next';

import { version } from '../../../../package.json';
import { FactList } from '../../../shared/components/FactList';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { Screen } from '../../../shared/components/Screen';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { StackHeader } from '../../../shared/components/StackHeader';
import type { RootScreenProps } from '../../../shared/routes';
import { AppIdentity } from '../components/AppIdentity';
import { DisclaimerFacts } from '../components/DisclaimerFacts';

const PRIVACY_FACTS = [
  { key: 'local', icon: 'shield-check-outline' },
  { key: 'receiver', icon: 'access-point' },
  { key: 'mapbox', icon: 'map-outline' },
] as const;

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('legal.about.title')} />
      <ScrollContent>
        <AppIdentity caption={t('legal.about.version', { version })} />
        <SectionHeading title={t('legal.about.privacyHeading')} />
        <FactList
          facts={PRIVACY_FACTS.map(({ key, icon }) => ({
            icon,
            ...t(`legal.about.${key}`, { returnObjects: true }),
          }))}
        />
        <SectionHeading title={t('legal.disclaimer.title')} />
        <DisclaimerFacts />
        <RowGroup>
          <ListRow
            icon="license"
            label={t('legal.licences.title')}
            onPress={() => navigation.navigate('Licences')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
