import { Text } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { splitByMatches } from '@/lib/search/excerpt';

/** Marks the search terms in `text`. It must be inside a `Typography`. */
export function HighlightedText({ text, terms }: { text: string; terms: readonly string[] }) {
  if (terms.length === 0) return text;

  return splitByMatches(text, terms).map((segment) =>
    segment.isMatch ? (
      <Text key={segment.startIndex} style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const styles = StyleSheet.create((theme) => ({
  match: { color: theme.colors.accentText, textDecorationLine: 'underline' },
}));
