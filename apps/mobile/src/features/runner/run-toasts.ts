import { newsBetween } from '@shellhaul/workbench/runner/run-news';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useWorkbench } from '../../app-context';
import { useToast } from '../../ui/toast';
import { routeOfStarted } from './routes';

/** Tells of a run that asks or ends while the user is on another screen. */
export function RunToasts(): null {
  const { runner, store } = useWorkbench();
  const toast = useToast();
  const pathname = usePathname();

  useEffect(() => {
    let before = store.get(runner.byId);
    return store.sub(runner.byId, () => {
      const news = newsBetween(before, store.get(runner.byId));
      before = store.get(runner.byId);
      if (news && routeOfStarted(news.about) !== pathname) {
        const action = { label: 'Show', onPress: () => router.push(routeOfStarted(news.about)) };
        toast(news.text, { tone: news.isGood ? 'ok' : 'warn', action });
      }
    });
  }, [runner, store, toast, pathname]);
  return null;
}
