import type { FileHandle } from 'node:fs/promises';
import { addAbortSignal } from 'node:stream';
import { photoLimits } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import {
  addToScratchFile,
  noScratchSpace,
  openScratchFile,
} from '../../../core/files/scratch-file';
import { Turns } from '../../../core/limits/turns';
import { noFile, serverBusy, tooLarge, tooManyAtOnce } from '../application/refusals';

const limits = { fileSize: photoLimits.maxBytes, files: 1, fields: 10, fieldSize: 1024 };
const mostInLine = { ofAccount: 250, inAll: 1000 };
// Node hangs up on a request that is unread after two minutes, and its sender learns no reason.
const longestWaitMs = 90_000;

async function receive(request: FastifyRequest, spool: FileHandle, senderGone: AbortSignal) {
  const part = await Promise.race([
    request.file({ limits }).catch(() => undefined),
    new Promise<undefined>((resolve) => (senderGone.onabort = () => resolve(undefined))),
  ]);
  if (part?.fieldname !== 'file') throw noFile;
  let length = 0;
  try {
    for await (const chunk of addAbortSignal(senderGone, part.file) as AsyncIterable<Buffer>) {
      await addToScratchFile(spool, chunk);
      length += chunk.length;
    }
  } catch (error) {
    throw error === noScratchSpace ? noScratchSpace : noFile;
  }
  if (part.file.truncated) throw tooLarge;
  return length;
}

/**
 * Bounds what uploads hold. One that waits its turn is not read, one that is arriving goes to a
 * scratch file, and only those being worked on are in memory: one for each account, and few in all.
 */
@Injectable()
export class UploadIntake {
  private inLine = 0;
  // More than one, so that an upload stuck in a dead spot does not hold up its own retry.
  private readonly arrivingFor = new Turns(4);
  private readonly arriving = pLimit(128);
  private readonly workingFor = new Turns(1);
  private readonly working = pLimit(6);

  async take<Result>(
    accountId: string,
    reply: FastifyReply,
    work: (file: Buffer) => Promise<Result>,
  ): Promise<Result> {
    if (this.arrivingFor.countFor(accountId) >= mostInLine.ofAccount) throw tooManyAtOnce;
    if (this.inLine >= mostInLine.inAll) throw serverBusy;
    const sender = new AbortController();
    reply.raw.once('close', () => sender.abort());

    const spoolAndWork = async () => {
      const spool = await openScratchFile();
      try {
        if (reply.request.raw.socket.destroyed) throw noFile;
        const length = await receive(reply.request, spool, sender.signal);
        return await this.workingFor.run(accountId, () =>
          this.working(async () => {
            const { buffer } = await spool.read(Buffer.alloc(length), { position: 0 });
            return work(buffer);
          }),
        );
      } finally {
        await spool.close();
      }
    };
    return this.inTurn(accountId, spoolAndWork);
  }

  private inTurn<Result>(accountId: string, read: () => Promise<Result>): Promise<Result> {
    const patience = AbortSignal.timeout(longestWaitMs);
    const start = () => {
      patience.onabort = null;
      return patience.aborted ? Promise.reject(serverBusy) : read();
    };
    this.inLine++;
    return Promise.race([
      this.arrivingFor.run(accountId, () => this.arriving(start)).finally(() => this.inLine--),
      new Promise<never>((_, reject) => (patience.onabort = () => reject(serverBusy))),
    ]);
  }
}
