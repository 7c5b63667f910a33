import { useTheme } from '../../theme';
import { AppText } from '../AppText';

interface FootnoteProps {
  text: string;
}

/** Explains the RowGroup above it, and lines up with its rows. */
export function Footnote({ text }: FootnoteProps) {
  const { tw } = useTheme();

  return (
    <AppText variant="caption" color="text-muted" style={tw`px-4`}>
      {text}
    </AppText>
  );
}
