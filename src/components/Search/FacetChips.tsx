import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { outcomeSchema } from '../../../core/records/attempt';
import type { SearchFilter } from '../../../core/search/filter';
import { useSubjects } from '../../hooks/queries/useSubjects';
import { ToggleChip } from '../Chip';
import { ChoiceChip } from '../ChoiceChip';
import { WrapRow } from '../WrapRow';
import { DayRangeChip } from './DayRangeChip';

/** Reads the form by itself, so that typing does not redraw it. */
export const FacetChips = memo(function FacetChips({
  control,
  setValue,
}: Pick<UseFormReturn<SearchFilter>, 'control' | 'setValue'>): ReactElement {
  const { t } = useTranslation();
  const { subjects } = useSubjects();
  const [subjectId, topicId, result, favorite, from, to] = useWatch({
    control,
    name: ['subjectId', 'topicId', 'result', 'favorite', 'from', 'to'],
  });
  const topics = subjects
    .filter(subject => subjectId === null || subject.id === subjectId)
    .flatMap(subject =>
      subject.topics.map(topic => ({
        value: { subjectId: subject.id, topicId: topic.id },
        label: topic.name,
        detail: subjectId === null ? subject.name : undefined,
      })),
    );
  return (
    <WrapRow>
      <ChoiceChip
        title={t('search.subject')}
        options={[
          { value: null, label: t('search.allSubjects') },
          ...subjects.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={subjectId}
        onChange={chosen => {
          if (chosen !== subjectId) setValue('topicId', null);
          setValue('subjectId', chosen);
        }}
      />
      <ChoiceChip
        searchable
        title={t('search.topic')}
        options={[{ value: null, label: t('search.allTopics') }, ...topics]}
        value={
          topics.find(({ value }) => value.topicId === topicId)?.value ?? null
        }
        onChange={chosen => {
          if (chosen) setValue('subjectId', chosen.subjectId);
          setValue('topicId', chosen?.topicId ?? null);
        }}
      />
      <ChoiceChip
        title={t('search.result')}
        options={[
          { value: null, label: t('search.anyResult') },
          ...outcomeSchema.options.map(value => ({
            value,
            label: t(`common.tally.${value}`),
          })),
        ]}
        value={result}
        onChange={chosen => setValue('result', chosen)}
      />
      <DayRangeChip
        range={{ from, to }}
        onChange={range => {
          setValue('from', range.from);
          setValue('to', range.to);
        }}
      />
      <ToggleChip
        icon={Star}
        label={t('search.favorite')}
        selected={favorite}
        onPress={() => setValue('favorite', !favorite)}
      />
    </WrapRow>
  );
});
