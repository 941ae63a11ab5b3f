import { useTranslation } from 'react-i18next';

import { FactList } from '../../../shared/components/FactList';

const FACTS = [
  { key: 'reference', icon: 'eye-outline' },
  { key: 'coverage', icon: 'airplane-alert' },
  { key: 'privacy', icon: 'lock-outline' },
] as const;

export function DisclaimerFacts() {
  const { t } = useTranslation();
  return (
    <FactList
      facts={FACTS.map(({ key, icon }) => ({
        icon,
        ...t(`legal.disclaimer.${key}`, { returnObjects: true }),
      }))}
    />
  );
}
