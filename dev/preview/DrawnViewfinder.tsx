import {useImperativeHandle, useState, type ReactNode} from 'react';
import {Image, StyleSheet} from 'react-native';
import type {ViewfinderProps} from '../../src/device/Device';

/** A signed paper on a desk, as a JPEG. */
function drawScene(): string {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: 600,
    height: 800,
  });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = '#334155';
  context.fillRect(0, 0, 600, 800);
  context.rotate(-0.03);
  context.fillStyle = 'white';
  context.fillRect(120, 150, 340, 520);
  context.fillStyle = '#CBD5E1';
  [210, 260, 295, 330, 400, 435, 620].forEach(y =>
    context.fillRect(155, y, 270, 9),
  );
  context.strokeStyle = '#1D4ED8';
  context.lineWidth = 4;
  context.stroke(
    new Path2D(
      'M190 590c40-110 45-40 25-5c40-70 45-40 40-5c30-50 30 10 55-15s30 10 80-10',
    ),
  );
  return canvas.toDataURL('image/jpeg', 0.8);
}

export function DrawnViewfinder({ref}: ViewfinderProps): ReactNode {
  const [scene] = useState(drawScene);
  useImperativeHandle(ref, () => ({takePhoto: async () => scene}));
  return (
    <Image
      source={{uri: scene}}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
