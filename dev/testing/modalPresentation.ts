// Jest runs as iOS, which presents one modal at a time and calls `onDismiss` once it is hidden.
// The preset's Modal does neither.
import type { Component } from 'react';
import { Modal } from 'react-native';
import type { ModalProps } from 'react-native';

type ModalInstance = Component<ModalProps>;

const visibleModals = new Set<ModalInstance>();
let maxVisibleCount = 0;

function recordVisibility(modal: ModalInstance): void {
  if (modal.props.visible) {
    visibleModals.add(modal);
  } else {
    visibleModals.delete(modal);
  }
  maxVisibleCount = Math.max(maxVisibleCount, visibleModals.size);
}

Modal.prototype.componentDidMount = function (this: ModalInstance) {
  recordVisibility(this);
};

Modal.prototype.componentDidUpdate = function (
  this: ModalInstance,
  previousProps: ModalProps
) {
  recordVisibility(this);
  if (previousProps.visible && !this.props.visible) {
    this.props.onDismiss?.();
  }
};

Modal.prototype.componentWillUnmount = function (this: ModalInstance) {
  visibleModals.delete(this);
};

// An error thrown during a render would be caught by the app's error boundary.
afterEach(() => {
  const visibleCount = maxVisibleCount;
  maxVisibleCount = 0;
  if (visibleCount > 1) {
    throw new Error(
      `${visibleCount} modals were visible at once, but iOS presents only the first.`
    );
  }
});
