import type { ResultSummary } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import type { MeasuredPhoto } from '../../photos';

export type PosterProps = {
  matchday: Matchday;
  summary: ResultSummary;
  cover: { photo: MeasuredPhoto | undefined; onLoad: () => void; onError: () => void };
};
