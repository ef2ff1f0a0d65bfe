import { Dependencies, Injectable } from '@nestjs/common';
import { LOGGER } from '../config/tokens';

/** Runs tasks off the request path, and lets shutdown wait for them. */
@Injectable()
@Dependencies(LOGGER)
export class Scheduler {
  constructor(logger) {
    this.logger = logger;
    this.periodicTasks = [];
    this.timers = [];
    this.runningTasks = new Set();
    this.abortControllers = new Set();
    this.isStopping = false;
  }

  /** Runs `work(signal)`. The signal aborts after `timeoutMs`, or at shutdown. */
  async runWithTimeout(timeoutMs, work) {
    if (timeoutMs <= 0 || this.isStopping)
      throw new Error('aborted before it started');
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    this.abortControllers.add(controller);
    try {
      return await work(controller.signal);
    } finally {
      clearTimeout(timer);
      this.abortControllers.delete(controller);
    }
  }

  /** Starts `task` now. A failure is logged, not thrown. */
  runTask(name, task) {
    const promise = new Promise(resolve => resolve(task()))
      .catch(error =>
        this.logger.error({ task: name, err: error }, 'background task failed'),
      )
      .finally(() => this.runningTasks.delete(promise));
    this.runningTasks.add(promise);
    return promise;
  }

  /** Registers `task` to run every `intervalMs` after `start()`. Its runs never overlap. */
  addPeriodicTask(name, intervalMs, task) {
    this.periodicTasks.push({ name, intervalMs, task });
  }

  start() {
    this.timers = this.periodicTasks.map(({ name, intervalMs, task }) => {
      let isRunning = false;
      return setInterval(async () => {
        if (isRunning) return;
        isRunning = true;
        await this.runTask(name, task);
        isRunning = false;
      }, intervalMs);
    });
  }

  async stop() {
    this.isStopping = true;
    this.timers.forEach(clearInterval);
    this.abortControllers.forEach(controller => controller.abort());
    while (this.runningTasks.size > 0) await Promise.all(this.runningTasks);
  }
}
