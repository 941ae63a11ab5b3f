import { AppText } from './AppText';

export function FieldError({ message }: { message: string }) {
  return (
    <AppText role="alert" variant="caption" tone="warning">
      {message}
    </AppText>
  );
}
