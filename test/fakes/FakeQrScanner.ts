import {useEffect} from 'react';
import type {
  CameraPermission,
  QrCameraProps,
  QrScanner,
} from '../../src/services/QrScanner';

function createCamera(
  setActiveCamera: (props: QrCameraProps | null) => void,
): QrScanner['Camera'] {
  return function FakeCamera(props: QrCameraProps): null {
    useEffect(() => {
      setActiveCamera(props.isActive ? props : null);
      return () => setActiveCamera(null);
    }, [props]);
    return null;
  };
}

export class FakeQrScanner implements QrScanner {
  permission: CameraPermission = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptResult: CameraPermission = 'granted';
  private activeCamera: QrCameraProps | null = null;

  readonly Camera = createCamera(props => {
    this.activeCamera = props;
  });

  getPermission(): CameraPermission {
    return this.permission;
  }

  async requestPermission(): Promise<CameraPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  emitScan(text: string): void {
    this.getActiveCamera().onScan(text);
  }

  emitError(error: Error): void {
    this.getActiveCamera().onError(error);
  }

  private getActiveCamera(): QrCameraProps {
    if (!this.activeCamera) {
      throw new Error('No QrScanner.Camera with isActive=true is mounted');
    }
    return this.activeCamera;
  }
}
