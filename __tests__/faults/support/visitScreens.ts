import type { RenderedApp } from '../../support/renderApp';

/** The screens that show a stored fixture, or refer to one. */
const ROUTES = [
  ['Tabs', { screen: 'Live', params: { section: 'multiplex' } }],
  ['Tabs', { screen: 'Live', params: { section: 'plans' } }],
  ['Tabs', { screen: 'Live', params: { section: 'calculations' } }],
  ['Tabs', { screen: 'Alarms' }],
  ['Tabs', { screen: 'Logs' }],
  ['AlarmHistory'],
  ['Readiness'],
  ['LogDetail', { sessionId: 'fixture' }],
  ['ProofTests'],
  ['ProofTest', { testId: 'fixture' }],
  ['ProofTestSetup', {}],
  ['Repeater'],
] as const;

/** Rejects when a screen throws while it renders. */
export async function visitScreens(app: RenderedApp) {
  for (const [name, params] of ROUTES) {
    await app.navigate(name, params);
    expect(app.navigationRef.getCurrentRoute().name).toBe(
      params?.screen ?? name,
    );
  }
}
