package database

import "gorm.io/gorm"

// ScanRows runs query and returns its rows, never as nil. listTargets returns a pointer into row for each
// column. The most frequent queries use it, because GORM's Scan finds each field by reflection.
func ScanRows[Row any](query *gorm.DB, listTargets func(row *Row) []any) ([]Row, error) {
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	results := []Row{}
	var row, zeroRow Row
	targets := listTargets(&row)
	for rows.Next() {
		if err := rows.Scan(targets...); err != nil {
			return nil, err
		}
		results = append(results, row)
		row = zeroRow
	}
	return results, rows.Err()
}
