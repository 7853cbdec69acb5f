import { AppText } from '../../../shared/ui/AppText';

export function Footnote({ text }: { text: string }) {
  return (
    <AppText variant="caption" tone="secondary" align="center">
      {text}
    </AppText>
  );
}
