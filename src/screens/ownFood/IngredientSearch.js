import { useTranslation } from "react-i18next";
import FoodRow from "../../components/FoodRow.js";
import ResultCount from "../../components/ResultCount.js";
import SearchBox from "../../components/SearchBox.js";
import useSearch from "../../components/useSearch.js";
import { createNameSearch } from "../../rules/search/lists.js";
import { useCatalogue } from "../../store/hooks.js";

const MOST_SHOWN = 5;

export default function IngredientSearch({ takenIds, onType, onPick }) {
  const { t } = useTranslation();
  const { text, setText, query, results } = useSearch(useCatalogue().foods, createNameSearch);
  const shown =
    query === "" ? [] : results.items.filter(({ id }) => !takenIds.includes(id)).slice(0, MOST_SHOWN);
  function type(typed) {
    setText(typed);
    onType(typed);
  }
  function pick(food) {
    type("");
    onPick(food);
  }
  return (
    <>
      <SearchBox label={t("ownFood.addIngredient")} value={text} onChangeText={type} />
      {query !== "" && (
        <ResultCount>
          {t(results.isApproximate ? "common.closestNames" : "ownFood.matches", { count: shown.length })}
        </ResultCount>
      )}
      {shown.map((food) => (
        <FoodRow key={food.id} food={food} onPress={pick} />
      ))}
    </>
  );
}
