import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scale from 'lucide-react-native/icons/scale';
import Target from 'lucide-react-native/icons/target';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { SubjectStanding } from '../../../core/analysis/standing';
import type { Trend } from '../../../core/analysis/trend';
import type { Tint } from '../../theme';

interface BadgeLook {
  icon: LucideIcon;
  tone: Tint;
}

interface StandingLook {
  badge: BadgeLook;
  bar: 'correct' | 'caution' | 'wrong' | 'quiet';
}

export const STANDING_LOOKS: Record<SubjectStanding, StandingLook> = {
  strong: { badge: { icon: ThumbsUp, tone: 'correct' }, bar: 'correct' },
  middle: { badge: { icon: Scale, tone: 'caution' }, bar: 'caution' },
  weak: { badge: { icon: Target, tone: 'wrong' }, bar: 'wrong' },
  unjudged: { badge: { icon: Hourglass, tone: 'neutral' }, bar: 'quiet' },
};

export const TREND_LOOKS: Record<Trend['direction'], BadgeLook> = {
  up: { icon: TrendingUp, tone: 'correct' },
  down: { icon: TrendingDown, tone: 'wrong' },
};
