import { router } from 'expo-router';

/** A screen that was opened by a link may have nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export const goHome = (): void => router.dismissTo('/');

/** `navigate`, not `push`: a bounced second tap must not open the screen twice. */
export const open = (pathname: string, params?: { barId: string; moduleId?: string }): void =>
  router.navigate({ pathname, params });

/** `entry` is the code of an alert. */
export const openManualAt = (entry: string): void =>
  router.navigate({ pathname: '/manual', params: { entry } });
