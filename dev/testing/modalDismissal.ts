// Jest runs as iOS, where a modal calls `onDismiss` once it is hidden. The preset's Modal does not.
import type { Component } from 'react';
import { Modal } from 'react-native';
import type { ModalProps } from 'react-native';

Modal.prototype.componentDidUpdate = function (
  this: Component<ModalProps>,
  previousProps: ModalProps
) {
  if (previousProps.visible && !this.props.visible) {
    this.props.onDismiss?.();
  }
};
