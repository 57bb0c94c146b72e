export function usePurchaseUpdates(): void {}
