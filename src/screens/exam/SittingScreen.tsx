import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { AnsweredBar } from '../../components/Exam/AnsweredBar';
import { LeaveGuard } from '../../components/Exam/LeaveGuard';
import { OpenQuestion } from '../../components/Exam/OpenQuestion';
import { QuestionPager } from '../../components/Exam/QuestionPager';
import { SittingPage } from '../../components/Exam/SittingPage';
import { SittingTimer } from '../../components/Exam/SittingTimer';
import { IconButton } from '../../components/IconButton';
import { TopBar } from '../../components/TopBar';
import { useAttention } from '../../hooks/useAttention';
import { sittingTerms, useSitting } from '../../hooks/useSitting';
import { useStayAwake } from '../../hooks/useStayAwake';
import type { SignedInScreenProps } from '../../navigation/routes';

export function SittingScreen({
  route,
  navigation,
}: SignedInScreenProps<'Sitting'>): ReactElement | null {
  const { t } = useTranslation('translation', { keyPrefix: 'sitting' });
  const { attemptId } = route.params;
  const attempt = useSitting(attemptId, sitting => ({
    ...sittingTerms(sitting),
    isLast: sitting.position === sitting.questionIds.length - 1,
  }));
  useAttention({ attemptId, onQuestion: true });
  useStayAwake();

  const scroll = useRef<ScrollView>(null);

  if (!attempt) return null;
  const { isLast } = attempt;
  const openSummary = (): void => navigation.navigate('Summary', { attemptId });
  return (
    <>
      <SittingPage
        scrollRef={scroll}
        topBar={
          <TopBar
            variant="band"
            leading={
              <IconButton
                icon={X}
                label={t(`${attempt.kind}.leave`)}
                onPress={() => navigation.goBack()}
              />
            }
            centre={<SittingTimer attempt={attempt} />}
            actions={
              <IconButton
                icon={LayoutGrid}
                label={t('summary.title')}
                // The footer then has the same button, and a screen reader needs only one.
                aria-hidden={isLast}
                tabIndex={isLast ? -1 : 0}
                onPress={openSummary}
              />
            }
          >
            <AnsweredBar onBand attemptId={attemptId} />
          </TopBar>
        }
        footer={<QuestionPager attempt={attempt} onSummary={openSummary} />}
      >
        <OpenQuestion attempt={attempt} scrollRef={scroll} />
      </SittingPage>
      <LeaveGuard attempt={attempt} />
    </>
  );
}
