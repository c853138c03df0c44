import type { CoachLink } from '@multisport/shared/records';
import { useEffect } from 'react';
import { coachedText as t } from '@/i18n/en/coached';
import { notifier } from '@/platform/notifier';
import type { NotifierItem } from '@/platform/notifier-contract';
import { setDeviceValue, useDeviceValue, useHasCaughtUp } from '@/store';
import { useCoachSettings } from '../settings';
import { useNews, type News } from './news';

const NOTIFIED = 'coachNewsNotified';
const TITLES_NAMED = 3;

function itemOf(news: News, name: string | undefined): NotifierItem {
  if ('text' in news) return { id: news.id, title: t('commented', { name }), body: news.text };
  const titles = news.changes.map(({ title }) => title);
  const body = titles.length > TITLES_NAMED ? t('changeCount', { count: titles.length }) : titles.join(', ');
  return { id: news.id, title: t('updated', { name }), body };
}

/** One notification for each publish or comment, which is taken back if the coach undoes it. */
export function Notifications({ link }: { link: CoachLink }): null {
  const news = useNews(link);
  const notified = useDeviceValue<string[]>(NOTIFIED);
  const hasCaughtUp = useHasCaughtUp();
  const { coachName } = link;

  useEffect(() => {
    const ids = news.map(({ id }) => id);
    if (!hasCaughtUp || notified?.join() === ids.join()) return;
    setDeviceValue(NOTIFIED, ids);
    // What a new device finds on its first sync is not news.
    if (!notified) return;
    const { notifies } = useCoachSettings.getState();
    void Promise.allSettled([
      ...news
        .filter(({ id }) => notifies && !notified.includes(id))
        .map((one) => notifier.schedule(itemOf(one, coachName))),
      ...notified.filter((id) => !ids.includes(id)).map((id) => notifier.cancel(id)),
    ]);
  }, [news, notified, hasCaughtUp, coachName]);
  return null;
}
