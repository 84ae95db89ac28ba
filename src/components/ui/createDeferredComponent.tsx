import { type ComponentType, createElement, lazy, Suspense, useState } from 'react';

/**
 * Wraps a dynamically imported component, which keeps its libraries out of the start-up path.
 * After `preload` it renders without suspending: React delays a suspended reveal by up to 300 ms.
 */
export function createDeferredComponent<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
) {
  let loadedComponent: ComponentType<Props> | undefined;

  async function preload() {
    loadedComponent = await importComponent();
    return { default: loadedComponent };
  }

  function DeferredComponent(props: Props) {
    // Fixed for the life of this instance, since a changed element type would remount it.
    // `lazy` caches a failed import, so each instance creates its own.
    const [component] = useState<ComponentType<Props>>(() => loadedComponent ?? lazy(preload));
    return <Suspense>{createElement(component, props)}</Suspense>;
  }

  return Object.assign(DeferredComponent, { preload });
}
