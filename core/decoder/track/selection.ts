import {
  BIN_HZ,
  HOP_MS,
  HOPS_PER_BLOCK,
  RING_MASK,
  type Spectrogram,
} from '../dsp/spectrogram';

import { createCandidateFinder } from './candidates';
import { createPitchTracker, reachOf, type PitchTracker } from './tracker';

const MOST_CHANNELS = 2;
/** A new channel starts before its tone did, up to this long ago. */
const LOOK_BACK_HOPS = 5000 / HOP_MS;
const LEAD_HOPS = 600 / HOP_MS;
/** A tracker hears this much first, so that it starts on pitch. */
const TUNING_HOPS = 400 / HOP_MS;
/** A channel gets this long to prove itself, and is closed after that much quiet. */
const TRIAL_HOPS = 1500 / HOP_MS;
const QUIET_HOPS = { hopeful: 20_000 / HOP_MS, other: 3000 / HOP_MS };
/** Looking back is rationed beyond the first 300 ms, so that a din costs little. */
const BUDGET = { free: 300 / HOP_MS, perHop: 0.15, most: 12_000 / HOP_MS };
/** Beside a sender, a tone is worth a channel from this share of its amplitude, or twice that while it sends. */
const RIVAL_SHARE = 0.4;

/** What the selection must know of whatever listens to a pitch. */
export interface Tuned {
  readonly tracker: PitchTracker;
  /** Above 0 it may have heard Morse. From 1 up it holds a sender. */
  readonly merit: number;
}

interface Slot<Channel> {
  readonly channel: Channel;
  readonly openedHop: number;
  heardHop: number;
}

function isSender({ channel }: Slot<Tuned>): boolean {
  return channel.merit >= 1;
}

function binsFrom({ channel }: Slot<Tuned>, hz: number): number {
  return Math.abs(channel.tracker.hz - hz) / BIN_HZ;
}

/** The slots that still earn their cost, best first. */
function worthKeeping<Kept extends Slot<Tuned>>(
  slots: Kept[],
  hops: number,
): Kept[] {
  const isAwake = ({ channel, heardHop }: Kept): boolean =>
    hops - heardHop < QUIET_HOPS[channel.merit > 0 ? 'hopeful' : 'other'];
  const awake = slots.filter(isAwake);
  const [best, other] = awake.sort((a, b) => b.channel.merit - a.channel.merit);
  if (!other) return awake;
  if (binsFrom(best, other.channel.tracker.hz) < 0.5) {
    // Of two that have met on one tone, the older came over from another pitch.
    return [isSender(other) && other.openedHop > best.openedHop ? other : best];
  }
  const failed =
    other.channel.merit <= 0 && hops - other.openedHop > 2 * TRIAL_HOPS;
  return failed && isSender(best) ? [best] : awake;
}

function blockPower({ ring }: Spectrogram, bin: number, end: number): number {
  let total = 0;
  for (let hop = end - HOPS_PER_BLOCK; hop < end; hop++) {
    total += ring[hop & RING_MASK].power[bin];
  }
  return total / HOPS_PER_BLOCK;
}

/** A little before a bin was first about as loud as it is now. */
function onsetOf(spectra: Spectrogram, bin: number): number {
  const { hops } = spectra;
  const loud = blockPower(spectra, bin, hops) / 6;
  let end = Math.max(HOPS_PER_BLOCK, hops - LOOK_BACK_HOPS);
  while (blockPower(spectra, bin, end) < loud) end += HOPS_PER_BLOCK;
  return Math.max(0, end - LEAD_HOPS);
}

/**
 * Chooses which pitches are listened to. Call the result once a block: it gives
 * the channels that are open, having made new ones with `open`.
 */
export function createSelection<Channel extends Tuned>(
  spectra: Spectrogram,
  open: (tracker: PitchTracker, fromHop: number) => Channel,
): () => Channel[] {
  const findCandidates = createCandidateFinder(spectra);
  let slots: Slot<Channel>[] = [];
  let budget = BUDGET.most;

  /** How many times a bin's amplitude is now that of a channel's tone. */
  const shareOf = (bin: number, { channel }: Slot<Channel>): number =>
    Math.sqrt(blockPower(spectra, bin, spectra.hops)) / channel.tracker.peak;

  function givesWay(slot: Slot<Channel>, bin: number): boolean {
    const share = shareOf(bin, slot);
    if (spectra.hops - slot.openedHop < TRIAL_HOPS)
      return share > 1 / RIVAL_SHARE;
    return share > (isSender(slot) ? 1 : RIVAL_SHARE);
  }

  function audition(bin: number, replaced: Slot<Channel> | undefined): void {
    const { hops } = spectra;
    const tracker = createPitchTracker(
      spectra,
      bin,
      Math.sqrt(blockPower(spectra, bin, hops)),
    );
    for (let hop = Math.max(0, hops - TUNING_HOPS); hop < hops; hop++)
      tracker.follow(hop);
    const others = slots.filter((slot) => slot !== replaced);
    if (others.some((slot) => binsFrom(slot, tracker.hz) < 1)) return;
    const affordable =
      HOPS_PER_BLOCK * Math.floor((BUDGET.free + budget) / HOPS_PER_BLOCK);
    const fromHop = Math.max(onsetOf(spectra, bin), hops - affordable);
    budget -= Math.max(0, hops - fromHop - BUDGET.free);
    slots = [
      ...others,
      { channel: open(tracker, fromHop), openedHop: hops, heardHop: hops },
    ];
  }

  function ownerOf(bin: number): Slot<Channel> | undefined {
    const hz = bin * BIN_HZ;
    return slots.find((slot) => binsFrom(slot, hz) < reachOf(hz) - 1);
  }

  /** A channel that has had only murmurs starts afresh on a tone that is not those. */
  function wantsChannel(bin: number): boolean {
    const owner = ownerOf(bin);
    if (owner)
      return (
        owner.channel.merit <= 0 &&
        (shareOf(bin, owner) > 2 || binsFrom(owner, bin * BIN_HZ) > 2)
      );
    return !slots.some(
      (slot) =>
        isSender(slot) &&
        shareOf(bin, slot) <
          (spectra.hops - slot.heardHop < TRIAL_HOPS ? 2 : 1) * RIVAL_SHARE,
    );
  }

  return () => {
    const { hops } = spectra;
    const candidates = findCandidates();
    budget = Math.min(BUDGET.most, budget + BUDGET.perHop * HOPS_PER_BLOCK);
    slots = worthKeeping(slots, hops);
    for (const owner of candidates.map(ownerOf)) {
      if (owner) owner.heardHop = hops;
    }
    const bin = candidates.find(wantsChannel);
    if (bin !== undefined) {
      const replaced = ownerOf(bin) ?? slots.at(MOST_CHANNELS - 1);
      if (!replaced || givesWay(replaced, bin)) audition(bin, replaced);
    }
    return slots.map(({ channel }) => channel);
  };
}
