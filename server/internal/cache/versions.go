package cache

import (
	"hash/maphash"
	"sync/atomic"
)

// slotCount bounds the memory of tagVersions. Tags that share a slot only cause extra misses.
const slotCount = 1 << 17

// tagVersions remembers the version at which each tag last changed. One goroutine at a time may record changes.
type tagVersions struct {
	seed    maphash.Seed
	current atomic.Uint64
	bySlot  [slotCount]atomic.Uint64
}

func newTagVersions() *tagVersions {
	return &tagVersions{seed: maphash.MakeSeed()}
}

func (v *tagVersions) listSlots(tags []Tag) []uint32 {
	slots := make([]uint32, len(tags))
	for index, tag := range tags {
		slots[index] = uint32(maphash.String(v.seed, string(tag)) % slotCount)
	}
	return slots
}

func (v *tagVersions) recordChanges(tags []Tag) {
	version := v.current.Add(1)
	for _, slot := range v.listSlots(tags) {
		v.bySlot[slot].Store(version)
	}
}

func (v *tagVersions) hasChangedSince(version uint64, slots []uint32) bool {
	for _, slot := range slots {
		if v.bySlot[slot].Load() > version {
			return true
		}
	}
	return false
}
