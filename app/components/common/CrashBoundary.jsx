import { reloadAppAsync } from 'expo';
import { Component } from 'react';
import ErrorState from './ErrorState';

/** Offers a restart instead of a blank page when drawing fails. Drafts and the outbox are on disk. */
export default class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    return this.state.crashed ? <ErrorState onRetry={reloadAppAsync} /> : this.props.children;
  }
}
