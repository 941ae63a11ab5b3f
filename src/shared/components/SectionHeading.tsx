import { AppText } from './AppText';

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="label" tone="accent">
      {title}
    </AppText>
  );
}
