import { CommonActions, type NavigationProp, type ParamListBase, type Route } from '@react-navigation/native';

import type { DraftDossier, Phase } from '../../utils/dossier/schema';
import { listStepsUpTo } from '../../utils/dossier/steps';

/** The navigation object of a root screen or of a tab. */
type Navigation = Pick<NavigationProp<ParamListBase>, 'dispatch' | 'getParent'>;

/** Replaces everything above the tabs with `routes`. A screen whose key is kept stays mounted. */
export function resetAboveTabs(navigation: Navigation, routes: Route<string>[]): void {
  (navigation.getParent() ?? navigation).dispatch((state) =>
    CommonActions.reset({ ...state, routes: [...state.routes.slice(0, 1), ...routes], index: routes.length }),
  );
}

/** Opens a draft at `phase`, by default its own step. Going back then walks through the earlier steps. */
export function openDraft(navigation: Navigation, dossier: DraftDossier, phase: Phase = dossier.phase): void {
  resetAboveTabs(
    navigation,
    listStepsUpTo(dossier, phase).map((step) => ({
      name: 'DraftStep',
      key: `${dossier.id}-${step}`,
      params: { dossierId: dossier.id, phase: step },
    })),
  );
}

export function closeDraft(navigation: Navigation): void {
  resetAboveTabs(navigation, []);
}
