import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { partition } from 'lodash-es';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { addDays, type CalendarDate } from '../../models/time';
import type { PlanOffer } from '../../services/plans/findOffer';
import { createStyles } from '../../theme/createStyles';
import { OfferChooser } from './OfferChooser';

const PREVIEW_TITLE_COUNT = 4;

export function OfferCard({ date }: { date: CalendarDate }): ReactNode {
  const { plans } = useServices();
  const declinedOffers = useStore(plans.declinedOffers);
  const { data: offer } = useDatabaseQuery({
    key: ['planOffer', date, declinedOffers],
    tables: ['plans', 'plan_items', 'tasks'],
    read: () => plans.findOffer(date),
    keepsPreviousData: true,
  });
  return offer ? <OfferContent date={date} offer={offer} /> : null;
}

function OfferContent({ date, offer }: { date: CalendarDate; offer: PlanOffer }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('today');
  const formatter = useFormatter();
  const { plans } = useServices();
  const runAction = useAction();
  const [isChoosing, setIsChoosing] = useState(false);
  const taskIds = offer.tasks.map((task) => task.id);
  const count = taskIds.length;
  const isCarryOver = offer.kind === 'carryOver';

  function getTitle(): string {
    if (offer.kind === 'dueToday') {
      return t('offer.dueToday', { count });
    }
    const day =
      offer.previousDate === addDays(date, -1)
        ? t('offer.yesterday')
        : formatter.formatShortDate(offer.previousDate, date);
    return t('offer.carryOver', { count, day });
  }

  function answerOffer(selectedIds: string[]): void {
    const [acceptedIds, declinedIds] = partition(taskIds, (id) => selectedIds.includes(id));
    setIsChoosing(false);
    runAction(async () => {
      await plans.addTasks(date, acceptedIds);
      await plans.declineTasks(date, declinedIds);
    });
  }

  return (
    <Card style={styles.card}>
      <View accessible style={styles.header}>
        <IconTile icon={isCarryOver ? Sunrise : CalendarClock} />
        <View style={styles.texts}>
          <Text variant="bodyMedium">{getTitle()}</Text>
          <Text variant="secondary" tone="muted" numberOfLines={1}>
            {offer.tasks
              .slice(0, PREVIEW_TITLE_COUNT)
              .map((task) => task.title)
              .join(' · ')}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label={t(isCarryOver ? 'offer.bring' : 'offer.add', { count })}
          variant="tint"
          size="compact"
          style={styles.action}
          onPress={() => answerOffer(taskIds)}
        />
        {count > 1 && (
          <Button
            label={t('offer.choose')}
            variant="secondary"
            size="compact"
            style={styles.action}
            onPress={() => setIsChoosing(true)}
          />
        )}
        <Button
          label={t('offer.leave', { count })}
          variant="secondary"
          size="compact"
          style={styles.action}
          onPress={() => answerOffer([])}
        />
      </View>
      <Sheet
        isOpen={isChoosing}
        title={t('offer.chooseTitle')}
        layout="list"
        onClose={() => setIsChoosing(false)}
      >
        <OfferChooser tasks={offer.tasks} onConfirm={answerOffer} />
      </Sheet>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
