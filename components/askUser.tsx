import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';
import { createObservable } from '@/src/utils/observable';

import { ActionButton, type ButtonKind } from './ActionButton';
import { AppText } from './AppText';
import { TopLayer } from './TopLayer';

interface Question<Answer extends string> {
  title: string;
  text?: string;
  choices: { answer: Answer; label: string; kind?: ButtonKind }[];
}

type OpenQuestion = Question<string> & { settle: (answer: string | null) => void };

const waiting = createObservable<readonly OpenQuestion[]>([]);

/** Shows a dialog, after any that is open. Resolves to null if it is dismissed with Back or Escape. */
export function askUser<Answer extends string>(question: Question<Answer>): Promise<Answer | null> {
  return new Promise((resolve) => {
    const open: OpenQuestion = {
      ...question,
      settle(answer) {
        waiting.set(waiting.get().filter((other) => other !== open));
        resolve(answer as Answer | null);
      },
    };
    waiting.set([...waiting.get(), open]);
  });
}

/** Mounted once, at the root. */
export function QuestionHost(): ReactElement | null {
  const styles = useStyles();
  const question = useSyncExternalStore(waiting.subscribe, waiting.get)[0];
  useEffect(() => () => waiting.set([]), []);
  if (!question) return null;
  return (
    <TopLayer label={question.title} onDismiss={() => question.settle(null)}>
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="section">
            {question.title}
          </AppText>
          {question.text && <AppText color="muted">{question.text}</AppText>}
          <View style={styles.choices}>
            {question.choices.map(({ answer, label, kind }) => (
              <ActionButton key={answer} label={label} kind={kind} onPress={() => question.settle(answer)} />
            ))}
          </View>
        </ScrollView>
      </View>
    </TopLayer>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: palette.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  content: { gap: space.sm, padding: space.xl },
  choices: { gap: space.sm, marginTop: space.sm },
}));
