package main

import (
	"fmt"
	"net/http"
)

const (
	phaseRowFormat           = "%-33s %7v %6v %5v %11v %5v %7v %7v %16v\n"
	checkRowFormat           = "%-46s %6v %10v\n"
	maxPrintedViolationCount = 3
)

func printPhases(phases []*phase) {
	fmt.Printf(phaseRowFormat, "phase", "seconds", "2xx", "503", "no response", "other", "p50 ms", "p95 ms", "schedule delay s")
	for _, phase := range phases {
		unavailableCount, noResponseCount := phase.failureCounts[http.StatusServiceUnavailable], phase.failureCounts[noResponseStatus]
		otherCount := -unavailableCount - noResponseCount
		for _, failureCount := range phase.failureCounts {
			otherCount += failureCount
		}
		successCount := len(phase.result.Latencies[allRoutes])
		var median, p95, scheduleDelay string
		if phase.maxScheduleDelay > 0 {
			scheduleDelay = formatDecimal(phase.maxScheduleDelay.Seconds())
		}
		if successCount > 0 {
			median, p95 = formatDecimal(phase.result.CalculatePercentile(allRoutes, 50)), formatDecimal(phase.result.CalculatePercentile(allRoutes, 95))
		}
		fmt.Printf(phaseRowFormat, phase.name, formatDecimal(phase.endTime.Sub(phase.startTime).Seconds()),
			successCount, unavailableCount, noResponseCount, otherCount, median, p95, scheduleDelay)
	}
	fmt.Println()
}

// printChecks returns false if a check has a violation, or has no case and so proves nothing.
func printChecks(checks *checks) (isPassed bool) {
	isPassed = true
	fmt.Printf(checkRowFormat, "check", "cases", "violations")
	for _, check := range checks.all {
		fmt.Printf(checkRowFormat, check.name, check.caseCount, len(check.violations))
		for _, violation := range check.violations[:min(len(check.violations), maxPrintedViolationCount)] {
			fmt.Printf("  %v\n", violation)
		}
		if check.caseCount == 0 {
			fmt.Println("  the run produced no case of this check")
		}
		isPassed = isPassed && check.caseCount > 0 && len(check.violations) == 0
	}
	return isPassed
}

func formatDecimal(value float64) string { return fmt.Sprintf("%.1f", value) }
