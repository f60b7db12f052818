import { InferenceSession } from 'onnxruntime-node';

/** One thread a process: processes give more speech a core than threads do. */
export const openSession = (model, options) =>
  InferenceSession.create(model, {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
    // Patterns are kept for each length of input, so they would grow without end.
    enableMemPattern: false,
    // Without an arena, working memory reuses the gaps that loading leaves behind.
    enableCpuMemArena: false,
    logSeverityLevel: 3,
    ...options,
  });

export const openOptimized = (path) => openSession(path, { graphOptimizationLevel: 'disabled' });
