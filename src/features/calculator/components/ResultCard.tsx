import { View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Readout } from '../../../shared/components/Readout';
import { getTint } from '../../../shared/theme/colors';
import { createStyles } from '../../../shared/theme/createStyles';
import { SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import type { Solution } from '../utils/calculator';
import { WindTriangleDiagram } from './WindTriangleDiagram';

/** Labels above and below the drawing, and the note. */
const DIAGRAM_LINE_COUNT = 3;

interface ResultCardProps {
  solution: Solution;
  /** Null for a calculator with no diagram. */
  drawingHeight: number | null;
  hasLargeAnswers: boolean;
}

/** Reserves room for the note and the diagram, so that the fields below do not move during typing. */
export function ResultCard({
  solution,
  drawingHeight,
  hasLargeAnswers,
}: ResultCardProps) {
  const styles = useStyles();
  const { typography } = useTheme();
  const textHeight = DIAGRAM_LINE_COUNT * typography.caption.lineHeight;
  const { answers, note, isWarning, diagram } = solution;
  return (
    <Card
      tone={isWarning ? 'caution' : 'accent'}
      style={isWarning ? styles.warning : styles.card}
    >
      <View style={styles.answers}>
        {answers.map((answer, index) => (
          <Readout
            key={index}
            {...answer}
            variant={hasLargeAnswers ? 'display' : 'value'}
            align={index % 2 === 0 ? 'flex-start' : 'flex-end'}
            style={answers.length > 2 ? styles.gridAnswer : styles.answer}
          />
        ))}
      </View>
      <View
        style={[
          styles.noteArea,
          drawingHeight !== null && {
            height: drawingHeight + textHeight + SPACING.sm,
          },
        ]}
      >
        {diagram && <WindTriangleDiagram diagram={diagram} />}
        <AppText
          aria-live="polite"
          variant="caption"
          tone={isWarning ? 'caution' : 'textSecondary'}
          isCentered={drawingHeight !== null}
        >
          {note}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  card: { backgroundColor: getTint(colors.accent) },
  warning: { backgroundColor: getTint(colors.caution) },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  answer: { flexGrow: 1 },
  gridAnswer: { flexGrow: 1, minWidth: '45%' },
  noteArea: {
    minHeight: 2 * typography.caption.lineHeight,
    justifyContent: 'center',
    gap: SPACING.sm,
  },
}));
