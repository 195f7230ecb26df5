import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import type { Simulation } from '../../../core/records/content';
import { useExamStart } from '../../hooks/useExamStart';
import { useStayAwake } from '../../hooks/useStayAwake';
import { Page } from '../Page';
import { CountdownRing } from './CountdownRing';
import { PaperBrief } from './PaperBrief';
import { PasswordCard } from './PasswordCard';
import { StartActions } from './StartActions';

interface CountdownProps {
  simulation: Simulation;
  topBar: ReactNode;
}

/** The three minutes before a simulation. They run while this is mounted. */
export function Countdown({
  simulation,
  topBar,
}: CountdownProps): ReactElement {
  const start = useExamStart(simulation.id);
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const animated = !useReducedMotion();
  useStayAwake();

  // Under long instructions, what came of the password would be out of sight.
  function revealOutcome(): void {
    const { step } = start.store.getState();
    if (step.name !== 'password' || step.problem)
      scroll.current?.scrollToEnd({ animated });
  }

  return (
    <Page
      avoidKeyboard
      topBar={topBar}
      scrollRef={scroll}
      footer={<StartActions start={start} simulationId={simulation.id} />}
    >
      <CountdownRing start={start} />
      <PaperBrief simulation={simulation} />
      <View onLayout={revealOutcome}>
        <PasswordCard start={start} isFree={simulation.free} />
      </View>
    </Page>
  );
}
