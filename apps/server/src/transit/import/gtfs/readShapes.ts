import { METERS_PER_DEGREE } from '@taktline/core';
import simplify from 'simplify-js';
import {
  createOffsets,
  getIndexList,
  groupIndexesByKey,
} from '../../timetable/indexLists';
import type { Shapes } from '../../timetable/Timetable';
import { GrowableArray } from '../collections/GrowableArray';
import { StringPool } from '../collections/StringPool';
import type { GtfsFeed } from '../feed/GtfsFeed';
import { RowError } from '../ImportReport';

const TOLERANCE_DEGREES = 1 / METERS_PER_DEGREE;

async function readShapePoints(feed: GtfsFeed) {
  const shapeIds = new StringPool();
  const shapeIndexes = new GrowableArray(Int32Array);
  const sequences = new GrowableArray(Int32Array);
  const lats = new GrowableArray(Float32Array);
  const lons = new GrowableArray(Float32Array);
  await feed.readTable(
    'shapes.txt',
    ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'],
    row => {
      const lat = row.getDegrees('shape_pt_lat', 90);
      const lon = row.getDegrees('shape_pt_lon', 180);
      if (Number.isNaN(lat + lon)) {
        throw new RowError(
          'shape_id',
          row.getText('shape_id'),
          'has a point without coordinates',
        );
      }
      sequences.push(row.getInteger('shape_pt_sequence'));
      shapeIndexes.push(shapeIds.internString(row.getText('shape_id')));
      lats.push(lat);
      lons.push(lon);
    },
  );
  return {
    shapeIds: shapeIds.values,
    rowsByShape: groupIndexesByKey(
      shapeIndexes.getValues(),
      shapeIds.values.length,
    ),
    sequences: sequences.getValues(),
    lats: lats.getValues(),
    lons: lons.getValues(),
  };
}

export async function readShapes(feed: GtfsFeed) {
  const rows = await readShapePoints(feed);
  const shapeIndexesById = new Map<string, number>();
  const pointCounts: number[] = [];
  const lats = new GrowableArray(Float32Array);
  const lons = new GrowableArray(Float32Array);
  rows.shapeIds.forEach((shapeId, index) => {
    const rowIndexes = getIndexList(rows.rowsByShape, index).sort(
      (first, second) => rows.sequences[first] - rows.sequences[second],
    );
    const points = simplify(
      Array.from(rowIndexes, row => ({ x: rows.lons[row], y: rows.lats[row] })),
      TOLERANCE_DEGREES,
    );
    if (points.length > 1) {
      shapeIndexesById.set(shapeId, pointCounts.push(points.length) - 1);
      points.forEach(({ x, y }) => {
        lons.push(x);
        lats.push(y);
      });
    }
  });
  const shapes: Shapes = {
    pointOffsets: createOffsets(pointCounts),
    lats: lats.getValues(),
    lons: lons.getValues(),
  };
  return { shapes, shapeIndexesById };
}
