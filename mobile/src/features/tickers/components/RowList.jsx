import List from "@shared/components/List";

/** Lists the rows that buildTickerRows or buildSearchRows returns. */
export default function RowList({ rows, renderRow, ...listProps }) {
  return (
    <List
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      // A new first row must appear at the top, not above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}
