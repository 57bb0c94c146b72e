import {create} from 'zustand';

/** The ids of the presented modals, outermost first. */
export const useModalStore = create<{modalIds: string[]}>(() => ({
  modalIds: [],
}));

/** Null when no modal is presented. */
export function useTopModalId(): string | null {
  return useModalStore(state => state.modalIds.at(-1) ?? null);
}

/**
 * Does nothing unless `parentId` is on top: an iOS view controller presents one modal
 * at a time, so a modal waits until its sibling is gone.
 */
export function presentModal(modalId: string, parentId: string | null): void {
  const {modalIds} = useModalStore.getState();
  if ((modalIds.at(-1) ?? null) === parentId) {
    useModalStore.setState({modalIds: [...modalIds, modalId]});
  }
}

export function dismissModal(modalId: string): void {
  useModalStore.setState(({modalIds}) => ({
    modalIds: modalIds.filter(id => id !== modalId),
  }));
}
